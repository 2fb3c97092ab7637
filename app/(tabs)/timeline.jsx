import { lazyComponent } from '@/components/ui/lazyComponent';

export default lazyComponent(
	() => import('@/components/timeline/TimelineScreen'),
	'TimelineScreen',
);
