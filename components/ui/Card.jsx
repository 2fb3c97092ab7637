import { View } from 'react-native';
import { classNames } from '@/lib/classNames';

export function Card({ className, ...props }) {
	return (
		<View className={classNames('overflow-hidden rounded-card bg-card', className)} {...props} />
	);
}
