import { t } from '../i18n/text';
import { sounder } from '../services/sound/sounder';
import { clearAlert, raiseAlert, useAlerts } from './alertStore';

/** Sounds each new alert, with or without a screen, and says so when it cannot. Returns what stops that. */
export function soundAlerts(): () => void {
  return useAlerts.subscribe(({ alerts }, before) => {
    if (!alerts.some((alert) => alert.level !== 'fault' && !before.alerts.includes(alert))) return;
    sounder()
      .chime()
      .then(
        () => clearAlert('silent'),
        () => raiseAlert({ id: 'silent', level: 'fault', message: t('navigation.silent') }),
      );
  });
}
