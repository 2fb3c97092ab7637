/** An `onKeyDown` for other roles: the web's Pressable answers to the space bar only as a button. */
export const onSpaceBar = (press) => (event) => {
	if (event.key !== ' ') return;
	event.preventDefault();
	press();
};
