export function PanelButton({label, isSelected, onPress}) {
  return (
    <button aria-pressed={isSelected} onClick={() => onPress()}>
      {label}
    </button>
  );
}
