import buildingPosition from '@/assets/glossary/en/buildingPosition.json';
import constructionYear from '@/assets/glossary/en/constructionYear.json';
import direction from '@/assets/glossary/en/direction.json';
import ductility from '@/assets/glossary/en/ductility.json';
import exteriorWall from '@/assets/glossary/en/exteriorWall.json';
import floor from '@/assets/glossary/en/floor.json';
import foundation from '@/assets/glossary/en/foundation.json';
import height from '@/assets/glossary/en/height.json';
import irregularity from '@/assets/glossary/en/irregularity.json';
import lateralSystem from '@/assets/glossary/en/lateralSystem.json';
import material from '@/assets/glossary/en/material.json';
import occupancy from '@/assets/glossary/en/occupancy.json';
import planShape from '@/assets/glossary/en/planShape.json';
import roof from '@/assets/glossary/en/roof.json';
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
