/** Returns the content of a checklist item or task with the given state. */
export function setChecked(content, isChecked, now) {
  const updated = {...content, checked: true, completedAt: now};
  if (!isChecked) {
    delete updated.checked;
    delete updated.completedAt;
  }
  return updated;
}
