/** Returns a copy of `set` with `member` added, or removed if it was present. */
export function toggleMember(set, member) {
  const copy = new Set(set);
  if (!copy.delete(member)) {
    copy.add(member);
  }
  return copy;
}
