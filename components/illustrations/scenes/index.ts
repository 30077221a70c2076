import type { ComponentType } from 'react';

import { AssemblyScene } from '@/components/illustrations/scenes/AssemblyScene';
import { BalanceScaleScene } from '@/components/illustrations/scenes/BalanceScaleScene';
import { BallotBoxScene } from '@/components/illustrations/scenes/BallotBoxScene';
import { BanyanGatheringScene } from '@/components/illustrations/scenes/BanyanGatheringScene';
import { CabinetTableScene } from '@/components/illustrations/scenes/CabinetTableScene';
import { ClothShopScene } from '@/components/illustrations/scenes/ClothShopScene';
import { CollegeScene } from '@/components/illustrations/scenes/CollegeScene';
import { DamScene } from '@/components/illustrations/scenes/DamScene';
import { ElectrifiedVillageScene } from '@/components/illustrations/scenes/ElectrifiedVillageScene';
import { EmptyChairScene } from '@/components/illustrations/scenes/EmptyChairScene';
import { FactoryScene } from '@/components/illustrations/scenes/FactoryScene';
import { ForkedPathScene } from '@/components/illustrations/scenes/ForkedPathScene';
import { OilLampScene } from '@/components/illustrations/scenes/OilLampScene';
import { ParliamentScene } from '@/components/illustrations/scenes/ParliamentScene';
import { PrisonScene } from '@/components/illustrations/scenes/PrisonScene';
import { PublicMeetingScene } from '@/components/illustrations/scenes/PublicMeetingScene';
import { RevisionDeskScene } from '@/components/illustrations/scenes/RevisionDeskScene';
import { SaltMarchScene } from '@/components/illustrations/scenes/SaltMarchScene';
import { SchoolCelebrationScene } from '@/components/illustrations/scenes/SchoolCelebrationScene';
import { SchoolMealScene } from '@/components/illustrations/scenes/SchoolMealScene';
import { SchoolScene } from '@/components/illustrations/scenes/SchoolScene';
import { SchoolUniformsScene } from '@/components/illustrations/scenes/SchoolUniformsScene';
import { SeasideMemorialScene } from '@/components/illustrations/scenes/SeasideMemorialScene';
import { SlateAndBooksScene } from '@/components/illustrations/scenes/SlateAndBooksScene';
import { SpinningWheelScene } from '@/components/illustrations/scenes/SpinningWheelScene';
import { SunsetLampScene } from '@/components/illustrations/scenes/SunsetLampScene';
import { TamilLetterScene } from '@/components/illustrations/scenes/TamilLetterScene';
import { VillageDonationsScene } from '@/components/illustrations/scenes/VillageDonationsScene';
import { VillageHouseScene } from '@/components/illustrations/scenes/VillageHouseScene';
import { WaterTapScene } from '@/components/illustrations/scenes/WaterTapScene';
import type { CoverScene } from '@/types/cover';

export const SCENE_COMPONENTS: Record<CoverScene, ComponentType> = {
  'village-house': VillageHouseScene,
  'slate-and-books': SlateAndBooksScene,
  'cloth-shop': ClothShopScene,
  'spinning-wheel': SpinningWheelScene,
  'salt-march': SaltMarchScene,
  'public-meeting': PublicMeetingScene,
  prison: PrisonScene,
  assembly: AssemblyScene,
  'cabinet-table': CabinetTableScene,
  'tamil-letter': TamilLetterScene,
  dam: DamScene,
  factory: FactoryScene,
  'electrified-village': ElectrifiedVillageScene,
  'empty-chair': EmptyChairScene,
  parliament: ParliamentScene,
  'ballot-box': BallotBoxScene,
  school: SchoolScene,
  'school-uniforms': SchoolUniformsScene,
  'school-meal': SchoolMealScene,
  'village-donations': VillageDonationsScene,
  college: CollegeScene,
  'oil-lamp': OilLampScene,
  'water-tap': WaterTapScene,
  'forked-path': ForkedPathScene,
  'banyan-gathering': BanyanGatheringScene,
  'sunset-lamp': SunsetLampScene,
  'seaside-memorial': SeasideMemorialScene,
  'school-celebration': SchoolCelebrationScene,
  'balance-scale': BalanceScaleScene,
  'revision-desk': RevisionDeskScene,
};
