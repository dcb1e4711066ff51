import buildingPosition from '@/assets/glossary/es/buildingPosition.json';
import constructionYear from '@/assets/glossary/es/constructionYear.json';
import direction from '@/assets/glossary/es/direction.json';
import ductility from '@/assets/glossary/es/ductility.json';
import exteriorWall from '@/assets/glossary/es/exteriorWall.json';
import floor from '@/assets/glossary/es/floor.json';
import foundation from '@/assets/glossary/es/foundation.json';
import height from '@/assets/glossary/es/height.json';
import irregularity from '@/assets/glossary/es/irregularity.json';
import lateralSystem from '@/assets/glossary/es/lateralSystem.json';
import material from '@/assets/glossary/es/material.json';
import occupancy from '@/assets/glossary/es/occupancy.json';
import planShape from '@/assets/glossary/es/planShape.json';
import roof from '@/assets/glossary/es/roof.json';
import type {EntryTexts} from '@/types/glossary';

export const ENTRY_TEXTS: EntryTexts = {
  ...buildingPosition,
  ...constructionYear,
  ...direction,
  ...ductility,
  ...exteriorWall,
  ...floor,
  ...foundation,
  ...height,
  ...irregularity,
  ...lateralSystem,
  ...material,
  ...occupancy,
  ...planShape,
  ...roof,
};
