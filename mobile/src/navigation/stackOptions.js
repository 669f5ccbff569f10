// Without a flex on the card, a screen grows with its content in a browser and cannot scroll.
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
