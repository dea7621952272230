/** The native side of one of Android's picker dialogs. `apply` puts a choice into its date. */
function dialogDouble(action, apply) {
  let answer = null;
  const close = result => {
    dialog.options = null;
    answer?.(result);
    answer = null;
  };

  const dialog = {
    /** What the dialog was opened with, while it shows. */
    options: null,
    /** False once the activity has saved its state. */
    canDismiss: true,
    native: {
      open: options =>
        new Promise(resolve => {
          dialog.options = options;
          // A second call updates the dialog and is never answered.
          answer ??= resolve;
        }),
      async dismiss() {
        if (dialog.options && !dialog.canDismiss) {
          throw new Error('Can not perform this after onSaveInstanceState');
        }
        dialog.cancel();
      },
    },
    choose(...parts) {
      const date = new Date(dialog.options.value);
      close({ action, timestamp: apply(date, parts) });
    },
    cancel: () => close({ action: 'dismissedAction' }),
  };
  return dialog;
}

export function dateDialogsDouble() {
  const date = dialogDouble('dateSetAction', (value, [year, month, day]) =>
    value.setFullYear(year, month - 1, day),
  );
  const time = dialogDouble('timeSetAction', (value, [hour, minute]) =>
    value.setHours(hour, minute),
  );
  const modules = {
    RNCDatePicker: date.native,
    RNCTimePicker: time.native,
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
  return { date, time, modules };
}
