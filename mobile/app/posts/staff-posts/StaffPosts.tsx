export function StaffPosts(): null {
  return null;
}
