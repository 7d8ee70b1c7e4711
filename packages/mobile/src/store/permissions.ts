/**
 * Combines a permission that was just read with the `known` one. After a first refusal Android reports
 * `undetermined`, because it may ask again; the refusal, and with it the settings link, must stay.
 */
export function mergePermission<Permission extends string>(known: Permission, read: Permission): Permission {
  return known === 'denied' && read === 'undetermined' ? known : read;
}
