import type { CompoundMapComponent } from '@/services/CompoundMap';

export const FakeCompoundMap: CompoundMapComponent = () => null;
