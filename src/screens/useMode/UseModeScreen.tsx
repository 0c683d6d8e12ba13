export function UseModeScreen(): null {
  return null;
}
