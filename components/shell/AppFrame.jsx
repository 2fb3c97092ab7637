import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '@/actions/queryClient';
import { BehindDialogs } from '@/components/ui/BehindDialogs';
import { TapShield } from '@/components/ui/TapShield';
import { useBrowserBackWatch } from '@/hooks/useBrowserBackWatch';
import { useClockTicking } from '@/hooks/useClock';
import { Themed } from './Themed';

/** What every screen sits in: the providers, and a phone-width column in a wide window. */
export function AppFrame({ children }) {
	useBrowserBackWatch();
	useClockTicking();
	return (
		<QueryClientProvider client={queryClient}>
			<Themed>
				<BehindDialogs
					role="main"
					className="w-full max-w-[480px] flex-1 self-center overflow-hidden"
				>
					{children}
				</BehindDialogs>
				<TapShield />
				<PortalHost />
			</Themed>
		</QueryClientProvider>
	);
}
