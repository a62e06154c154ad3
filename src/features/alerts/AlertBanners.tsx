import { useEffect, type ReactElement } from 'react';

import { clearAlert, useAlerts, type Alert } from '../../store/alertStore';
import { Banner } from '../../ui/Banner';

const NOTICE_SHOWN_MS = 6000;
const LOOKS = {
  notice: { tone: 'good', icon: 'check-circle' },
  warning: { tone: 'caution', icon: 'notifications-active' },
  fault: { tone: 'alarm', icon: 'error-outline' },
} as const;

function AlertBanner({ alert }: { alert: Alert }): ReactElement {
  useEffect(() => {
    if (alert.level !== 'notice') return undefined;
    const timer = setTimeout(() => clearAlert(alert.id), NOTICE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert]);
  return (
    <Banner
      testID={`alert.${alert.id}`}
      {...LOOKS[alert.level]}
      message={alert.message}
      action={alert.action}
      onDismiss={() => clearAlert(alert.id)}
    />
  );
}

export function AlertBanners(): ReactElement {
  return (
    <>
      {useAlerts((state) => state.alerts).map((alert) => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
    </>
  );
}
