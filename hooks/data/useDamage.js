import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { findDamage } from '@/storage/damage';

export const useDamage = () =>
	useQuery({
		queryKey: ['damage'],
		queryFn: findDamage,
		meta: { dependsOn: () => true },
		// Looking walks the whole diary, so a save on another screen must not start it.
		subscribed: useIsFocused(),
	});
