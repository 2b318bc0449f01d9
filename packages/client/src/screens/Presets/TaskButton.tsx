import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';

interface TaskButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  /** Must not reject. */
  runTask: () => Promise<void>;
}

/** A button that is busy until its task ends. */
export function TaskButton({
  runTask,
  ...buttonProps
}: TaskButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  async function startTask(): Promise<void> {
    if (!isBusy) {
      setIsBusy(true);
      await runTask();
      setIsBusy(false);
    }
  }

  return (
    <Button {...buttonProps} isBusy={isBusy} onPress={() => void startTask()} />
  );
}
