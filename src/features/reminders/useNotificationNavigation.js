import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../contexts/ServicesContext';
import { getDatePart, toLocalDate } from '../../domain/time';
import { useHousehold, useSetActiveProfileMutation } from '../profiles/profiles.api';
import { selectPressedNotification, setPressedNotification } from './reminders.slice';

/** Opens Today for the profile and the day of a pressed notification. */
export function useNotificationNavigation(navigationRef) {
  const { notifications } = useServices();
  const dispatch = useDispatch();
  const notification = useSelector(selectPressedNotification);
  const { profiles, activeProfile } = useHousehold();
  const [setActiveProfile] = useSetActiveProfileMutation();

  useEffect(() => {
    notifications.getLaunchNotification().then((launchNotification) => {
      if (launchNotification) {
        dispatch(setPressedNotification(launchNotification));
      }
    });
  }, [dispatch, notifications]);

  useEffect(() => {
    if (!notification) {
      return;
    }
    const clearNotification = () => dispatch(setPressedNotification(null));
    const { target } = notification;
    const profile = profiles.find(({ id }) => id === target?.profileId);

    // This effect runs again once the profile is active, so the day never opens for another person.
    if (profile && profile.id !== activeProfile.id) {
      setActiveProfile(profile.id).unwrap().catch(clearNotification);
      return;
    }
    clearNotification();
    if (activeProfile) {
      const date = profile ? getDatePart(target.scheduledLocalDateTime) : toLocalDate(new Date());
      navigationRef.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true });
    }
  }, [activeProfile, dispatch, navigationRef, notification, profiles, setActiveProfile]);
}
