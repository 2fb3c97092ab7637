export { MedicinesScreen as default } from '@/components/insights/medicines/MedicinesScreen';
