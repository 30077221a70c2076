import type { ComponentType } from 'react';

import { AssemblyScene } from '@/components/illustrations/scenes/AssemblyScene';
import { DamScene } from '@/components/illustrations/scenes/DamScene';
import { OilLampScene } from '@/components/illustrations/scenes/OilLampScene';
import { SchoolScene } from '@/components/illustrations/scenes/SchoolScene';
import { VillageHouseScene } from '@/components/illustrations/scenes/VillageHouseScene';
import type { CoverScene } from '@/types/cover';

export const SCENE_COMPONENTS: Partial<Record<CoverScene, ComponentType>> = {
  'village-house': VillageHouseScene,
  assembly: AssemblyScene,
  dam: DamScene,
  school: SchoolScene,
  'oil-lamp': OilLampScene,
};
