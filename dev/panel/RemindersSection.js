import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { REMINDER_ACTIONS } from '../../src/domain/reminderActions';

function NotificationItem({ label, notification, onPress }) {
  const actions = notification.hasActions ? REMINDER_ACTIONS : [];
  return (
    <li>
      <small>{label}</small>
      <strong>{notification.title}</strong>
      <p>{notification.body}</p>
      <button onClick={() => onPress(notification)}>Open</button>
      {actions.map(({ id, title }) => (
        <button key={id} onClick={() => onPress(notification, id)}>
          {title}
        </button>
      ))}
    </li>
  );
}

export function RemindersSection({ notifications }) {
  const { subscribe, getSnapshot, pressNotification } = notifications;
  const { triggers, displayedNotifications } = useSyncExternalStore(subscribe, getSnapshot);

  return (
    <section className="reminders">
      <h2>
        Reminders: {displayedNotifications.length} delivered, {triggers.length} scheduled
      </h2>
      <ul>
        {displayedNotifications.map((notification) => (
          <NotificationItem
            key={notification.id}
            label="Delivered"
            notification={notification}
            onPress={pressNotification}
          />
        ))}
        {triggers.map((trigger) => (
          <NotificationItem
            key={trigger.id}
            label={dayjs(trigger.timestamp).format('ddd D MMM, HH:mm')}
            notification={trigger}
            onPress={pressNotification}
          />
        ))}
      </ul>
    </section>
  );
}
