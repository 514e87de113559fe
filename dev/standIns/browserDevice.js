export const browserDevice = {
  getLocale() {
    const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    const locale = new Intl.Locale(languageTag).maximize();
    return {
      languageTag,
      regionCode: locale.region,
      uses24HourClock: !hour12,
      firstIsoWeekday: locale.getWeekInfo?.().firstDay ?? 1,
    };
  },

  /** The Escape key stands in for Android's back button. */
  interceptBackButton(listener) {
    const handleKeyDown = (event) => event.key === 'Escape' && listener();
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },

  async openSystemSettings() {
    window.alert('On a phone this opens the system settings. Here, use the preview panel.');
  },

  // A browser's Date follows the system's time zone without a reload.
  hasTimeZoneChanged: () => false,
  moveScreenReaderFocus: () => {},
  applyTheme: () => {},
  hideSplashScreen: () => {},
};
