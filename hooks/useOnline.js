import { useEffect, useState } from 'react';
import { onOnlineChange } from '@/device/network';

export function useOnline() {
	const [isOnline, setIsOnline] = useState(true);
	useEffect(() => onOnlineChange(setIsOnline), []);
	return isOnline;
}
