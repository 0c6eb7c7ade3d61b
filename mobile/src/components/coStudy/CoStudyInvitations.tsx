export function CoStudyInvitations(): null {
  return null;
}
