/** A form sends only what was edited in it, so that it does not undo what another phone saved meanwhile. */
export const editedFields = <Fields extends object>(opened: NoInfer<Fields>, typed: Fields) =>
  Object.fromEntries(
    Object.entries(typed).filter(([name, value]) => opened[name as keyof Fields] !== value),
  ) as Partial<Fields>;
