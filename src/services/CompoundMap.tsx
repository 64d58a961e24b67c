import type { ComponentType } from 'react';

export type CompoundMapComponent = ComponentType;

export const DeviceCompoundMap: CompoundMapComponent = () => null;
