/** Whether an edit would change anything. One that does not is a repeat, and is neither saved nor logged. */
export const differsFrom = <Edit extends object>(before: NoInfer<Edit>, edit: Edit) =>
  (Object.keys(edit) as (keyof Edit)[]).some((key) => edit[key] !== undefined && edit[key] !== before[key]);
