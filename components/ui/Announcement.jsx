import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Text } from './Text';

/** Reads `text` out on a phone whenever it changes. A browser reads its live regions instead. */
export function useAnnouncement(text) {
	useEffect(() => {
		if (text) AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
}

export function ErrorText({ className, children, ...props }) {
	useAnnouncement(children);
	if (!children) return null;
	return (
		<Text role="alert" className={classNames('text-sm text-danger', className)} {...props}>
			{children}
		</Text>
	);
}
