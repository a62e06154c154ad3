import { create } from 'zustand';

import { t } from '../i18n/text';
import { messageOf } from '../lib/basics/inputError';

export type AlertAction = { label: string; run: () => void };

/**
 * A `notice` chimes once and leaves by itself. A `warning` sounds once and stays until acknowledged.
 * A `fault` stays, and is silent.
 */
export type AlertLevel = 'notice' | 'warning' | 'fault';

export type Alert = {
  /** Raising an id again replaces the alert and sounds it again. */
  id: string;
  level: AlertLevel;
  message: string;
  action?: AlertAction;
};

export const useAlerts = create<{ alerts: Alert[] }>(() => ({ alerts: [] }));

export function raiseAlert(alert: Alert): void {
  useAlerts.setState(({ alerts }) => ({ alerts: [alert, ...alerts.filter(({ id }) => id !== alert.id)] }));
}

export function clearAlert(id: string): void {
  const { alerts } = useAlerts.getState();
  if (alerts.some((alert) => alert.id === id))
    useAlerts.setState({ alerts: alerts.filter((alert) => alert.id !== id) });
}

export function reportSaveFailure(error: unknown): void {
  raiseAlert({ id: 'saveFailed', level: 'fault', message: t('common.saveFailed', { cause: messageOf(error) }) });
}
