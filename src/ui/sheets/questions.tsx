import { showPermissionSettings } from '../../services/device/systemSettings';
import { currentWording } from '../../store/device';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Column } from '../layout';
import { showSheet } from './sheetStack';

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  selected?: boolean;
  destructive?: boolean;
}

interface Question {
  title: string;
  message?: string;
}

/** A menu or a short list of answers. False entries are left out. */
export function askToChoose<T>({
  title,
  message,
  choices,
}: Question & { choices: readonly (Choice<T> | false)[] }): Promise<T | undefined> {
  return showSheet<T>({ title }, (close) => (
    <>
      {message ? <AppText tone="muted">{message}</AppText> : null}
      <Panel flush>
        {choices.map(
          (choice, index) =>
            choice && (
              <ListRow
                key={index}
                title={choice.label}
                detail={choice.detail}
                icon={choice.icon}
                tone={choice.destructive ? 'danger' : undefined}
                trailing={choice.selected ? <Icon name="check" tone="primary" /> : null}
                onPress={() => close(choice.value)}
              />
            ),
        )}
      </Panel>
    </>
  ));
}

/** A menu whose choices are the things to do. */
export async function showMenu(
  title: string,
  choices: readonly (Choice<() => unknown> | false)[],
): Promise<void> {
  const chosen = await askToChoose({ title, choices });
  await chosen?.();
}

interface Confirmation extends Question {
  action: string;
  /** Null leaves the one button, for a message that only needs reading. */
  cancel?: string | null;
  destructive?: boolean;
}

export async function askToConfirm({
  title,
  message,
  action,
  cancel,
  destructive,
}: Confirmation): Promise<boolean> {
  const answer = await showSheet<true>({ title }, (close) => (
    <>
      {message ? <AppText tone="muted">{message}</AppText> : null}
      <Column>
        <ActionButton look={destructive ? 'danger' : 'filled'} label={action} onPress={() => close(true)} />
        {cancel !== null && (
          <ActionButton
            look="outlined"
            label={cancel ?? currentWording().t('common.cancel')}
            onPress={close}
          />
        )}
      </Column>
    </>
  ));
  return answer ?? false;
}

export async function showMessage(question: Question): Promise<void> {
  await askToConfirm({ ...question, action: currentWording().t('common.done'), cancel: null });
}

/** Explains a denied permission, with the way to the system settings where there is one. */
export async function explainDenied(question: Question): Promise<void> {
  if (!showPermissionSettings) return showMessage(question);
  if (await askToConfirm({ ...question, action: currentWording().t('common.openSettings') }))
    await showPermissionSettings();
}
