import type { ReactNode } from 'react';
import { create } from 'zustand';

import { t } from '../i18n/text';
import { Button } from './Button';
import { Text } from './Text';

export type Sheet = { title: string; testID: string; content: ReactNode; onClose?: () => void };

/** One sheet shows at a time. A confirmation covers the sheet that asked for it. */
export const useSheets = create<{ sheet: Sheet | null; confirmation: Sheet | null }>(() => ({
  sheet: null,
  confirmation: null,
}));

export function openSheet(sheet: Sheet): void {
  useSheets.getState().sheet?.onClose?.();
  useSheets.setState({ sheet });
}

export function closeSheet(): void {
  const { sheet, confirmation } = useSheets.getState();
  useSheets.setState(confirmation ? { confirmation: null } : { sheet: null });
  (confirmation ?? sheet)?.onClose?.();
}

export function closeAllSheets(): void {
  if (useSheets.getState().confirmation) closeSheet();
  closeSheet();
}

type Question = { title: string; body?: string; action: string; destructive?: boolean };

export function confirm({ title, body, action, destructive }: Question): Promise<boolean> {
  useSheets.getState().confirmation?.onClose?.();
  return new Promise((resolve) => {
    function accept(): void {
      resolve(true);
      closeSheet();
    }
    const content = (
      <>
        {!!body && <Text>{body}</Text>}
        <Button label={action} look={destructive ? 'red' : 'filled'} testID="confirm.accept" onPress={accept} />
        <Button label={t('common.cancel')} look="plain" testID="confirm.cancel" onPress={closeSheet} />
      </>
    );
    useSheets.setState({ confirmation: { title, testID: 'confirm', content, onClose: () => resolve(false) } });
  });
}
