/** Props that take a subtree away from screen readers and, in a browser, from the keyboard. */
export const unreachable = (hidden: boolean) => (hidden ? { 'aria-hidden': true, inert: true } : {});
