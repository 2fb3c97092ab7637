// A browser's slider uses pointer events, which need no root.
export { Fragment as GestureRoot } from 'react';
