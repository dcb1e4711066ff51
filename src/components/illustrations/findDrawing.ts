import {buildingPositionDrawings} from './drawings/buildingPosition';
import {concreteTechnologyDrawings} from './drawings/concreteTechnology';
import {connectionDrawings} from './drawings/connections';
import {constructionYearDrawings} from './drawings/constructionYear';
import {directionDrawings} from './drawings/direction';
import {ductilityDrawings} from './drawings/ductility';
import {earthTechnologyDrawings} from './drawings/earthTechnology';
import {exteriorWallDrawings} from './drawings/exteriorWall';
import {floorMaterialDrawings} from './drawings/floorMaterial';
import {floorSystemTypeDrawings} from './drawings/floorSystemType';
import {foundationDrawings} from './drawings/foundation';
import {heightDrawings} from './drawings/height';
import {irregularityDrawings} from './drawings/irregularity';
import {lateralSystemDrawings} from './drawings/lateralSystem';
import {masonryMortarDrawings} from './drawings/masonryMortar';
import {masonryReinforcementDrawings} from './drawings/masonryReinforcement';
import {masonryUnitDrawings} from './drawings/masonryUnit';
import {materialConceptDrawings} from './drawings/materialConcepts';
import {materialTypeDrawings} from './drawings/materialType';
import {metalTechnologyDrawings} from './drawings/metalTechnology';
import {civicDrawings} from './drawings/occupancyCivic';
import {commercialDrawings} from './drawings/occupancyCommercial';
import {mixedUseDrawings} from './drawings/occupancyMixed';
import {productionDrawings} from './drawings/occupancyProduction';
import {residentialDrawings} from './drawings/occupancyResidential';
import {occupancyTypeDrawings} from './drawings/occupancyType';
import {planShapeDrawings} from './drawings/planShape';
import {roofCoveringDrawings} from './drawings/roofCovering';
import {roofMaterialDrawings} from './drawings/roofMaterial';
import {roofShapeDrawings} from './drawings/roofShape';
import {roofSystemTypeDrawings} from './drawings/roofSystemType';
import {steelConnectionDrawings} from './drawings/steelConnection';
import {stoneTypeDrawings} from './drawings/stoneType';
import {woodTechnologyDrawings} from './drawings/woodTechnology';
import type {Drawing, DrawingMap} from './kit/shapes';

const DRAWING_MAPS: readonly DrawingMap[] = [
  buildingPositionDrawings,
  concreteTechnologyDrawings,
  connectionDrawings,
  constructionYearDrawings,
  directionDrawings,
  ductilityDrawings,
  earthTechnologyDrawings,
  exteriorWallDrawings,
  floorMaterialDrawings,
  floorSystemTypeDrawings,
  foundationDrawings,
  heightDrawings,
  irregularityDrawings,
  lateralSystemDrawings,
  masonryMortarDrawings,
  masonryReinforcementDrawings,
  masonryUnitDrawings,
  materialConceptDrawings,
  materialTypeDrawings,
  metalTechnologyDrawings,
  civicDrawings,
  commercialDrawings,
  mixedUseDrawings,
  productionDrawings,
  residentialDrawings,
  occupancyTypeDrawings,
  planShapeDrawings,
  roofCoveringDrawings,
  roofMaterialDrawings,
  roofShapeDrawings,
  roofSystemTypeDrawings,
  steelConnectionDrawings,
  stoneTypeDrawings,
  woodTechnologyDrawings,
];

export function findDrawing(entryId: string): Drawing | undefined {
  return DRAWING_MAPS.find(drawings => entryId in drawings)?.[entryId];
}
