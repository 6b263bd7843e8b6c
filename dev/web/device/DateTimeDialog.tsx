import {useState} from 'react';
import type {DateTimePickerProps} from '~/types/device';
import SystemDialog from './SystemDialog';

const DateTimeDialog = ({
  mode,
  value,
  minimumDate,
  label,
  onPick,
  onDismiss,
}: DateTimePickerProps) => {
  const [draft, setDraft] = useState(value);

  return (
    <SystemDialog title={label} onClose={onDismiss}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onPick(draft);
        }}>
        <input
          required
          type={mode}
          aria-label={label}
          min={mode === 'date' ? minimumDate : undefined}
          value={draft}
          onChange={event => setDraft(event.target.value)}
        />
        <button type="submit">OK</button>
      </form>
    </SystemDialog>
  );
};

export default DateTimeDialog;
