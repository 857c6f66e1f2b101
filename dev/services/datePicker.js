import { useEffect, useRef } from 'react';

const dialogStyle = { border: 0, borderRadius: 16, padding: 20, font: '17px sans-serif' };
const formStyle = { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12 };
const controlStyle = { minHeight: 48, font: 'inherit' };

function DatePicker({ value, onChange, onClose }) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  function handleSubmit(event) {
    event.preventDefault();
    onChange(new FormData(event.target).get('date'));
    onClose();
  }

  return (
    <dialog ref={dialogRef} style={dialogStyle} onClose={onClose}>
      <form style={formStyle} onSubmit={handleSubmit}>
        <input
          aria-label="Choose a date"
          type="date"
          name="date"
          defaultValue={value}
          required
          style={{ ...controlStyle, gridColumn: 'span 2' }}
        />
        <button type="button" style={controlStyle} onClick={onClose}>
          Cancel
        </button>
        <button style={controlStyle}>OK</button>
      </form>
    </dialog>
  );
}

/** The `datePicker` service as a dialog around the browser's date input. */
export const createDatePicker = () => ({ DatePicker });
