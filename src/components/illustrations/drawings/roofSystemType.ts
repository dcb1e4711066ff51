import {
  drawBeamAndSlab,
  drawCompositeDeck,
  drawFillOnJoists,
  drawFlatSlab,
  drawJackArches,
  drawRibbedBlockSlab,
  drawSandwichPanels,
  drawSlabsOnSteel,
  drawToppedPlanks,
  drawUntoppedPlanks,
} from '../kit/decks';
import {drawArrow, drawGround, drawSun} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawSpeckles, drawVaultRing} from '../kit/walls';

/** A deck under the open sky. */
function drawRoofCutaway(deck: Figure): Figure {
  return [
    drawSun(46, 10),
    drawShape('M17 15c-6 0-5-7 0-6c1-6 10-6 11-1c6-1 7 7 1 7z', 'white', 'muted'),
    deck,
  ];
}

export const roofSystemTypeDrawings: DrawingMap = {
  // Three ways to span a roof: a truss, a vault and a slab on beams.
  roof_system_type: () => [
    drawMember('M9 20l23-15l23 15zM32 7v12M31 19l-9-6M33 19l9-6', 'wood', 2.4),
    drawShape('M6 42q26-32 52 0h-8q-18-20-36 0z', 'brick'),
    drawShape(`M59 48H5v4${'h6v7h6v-7h6'.repeat(3)}z`, 'concrete'),
  ],
  // A brick barrel vault.
  RM1: () => [
    drawShape('M7.2 43.4l17-22a21 21 0 0 1 37.8 12.6l-17 22z', 'brickLight'),
    drawHatch(
      `${repeatPath('M11.5 37.9a21 21 0 0 1 37.8 12.6', 3, 4.25, -5.5)}M21 35l17-22M33 37l17-22M41.5 44.5l17-22`,
      'brickDark',
    ),
    drawVaultRing(24, 56, 21, 'brick'),
  ],
  // Jack arches on steel beams.
  RM2: () => drawRoofCutaway(drawJackArches()),
  // Hollow clay blocks between concrete ribs.
  RM3: () => drawRoofCutaway(drawRibbedBlockSlab()),
  // A tall, mud-plastered catenary vault.
  RE1: () => [
    drawShape('M17 25l18-14c13-10 24 8 26 32l-18 14z', 'earthLight'),
    drawSpeckles([36, 16, 16, 26], 16, 'earthDark'),
    drawShape('M3 57c4-46 36-46 40 0z', 'earth'),
    drawShape('M11 57c3-35 21-35 24 0z', 'slate'),
  ],
  // A slab directly on columns.
  RC1: () => drawRoofCutaway(drawFlatSlab()),
  // A slab cast with its beams.
  RC2: () => drawRoofCutaway(drawBeamAndSlab()),
  // Hollow-core planks with a topping.
  RC3: () => drawRoofCutaway(drawToppedPlanks()),
  // Hollow-core planks with bare joints.
  RC4: () => drawRoofCutaway(drawUntoppedPlanks()),
  // Corrugated sheets on a steel truss.
  RME1: () => [
    drawMember('M6 42v15M46 42v15M59 28v16', 'steel', 2.6),
    drawShape('M3 41l23-16l14-14l-23 16z', 'steel'),
    drawShape('M26 25l14-14l22 16l-14 14z', 'steelLight'),
    drawLine(repeatPath('M28.3 22.7l22 16', 5, 2.33, -2.33), 'steelDark', 0.9),
    drawAccent('M4 41l22-15.5l22 15.5zM15 33.3l4 7.7l7-15.5l7 15.5l4-7.7', 1.8),
  ],
  // Precast slabs on steel beams.
  RME2: () => drawRoofCutaway(drawSlabsOnSteel()),
  // Concrete on a profiled steel deck.
  RME3: () => drawRoofCutaway(drawCompositeDeck()),
  // Thin sheets on purlins over a timber truss.
  RWO1: () => [
    drawShape(repeatPath(traceRect([8, 44, 5, 12]), 2, 43), 'plaster'),
    drawMember('M7 43l25-21l25 21zM32 24v18M31 42l-9-9M33 42l9-9', 'wood', 2.8),
    drawDetail(
      repeatPath(traceEllipse(9, 37, 2), 3, 9.5, -8) +
        repeatPath(traceEllipse(55, 37, 2), 3, -9.5, -8),
      'woodDark',
    ),
    drawAccent('M3 38.5l29-24.5l29 24.5', 1.7),
    drawGround(),
  ],
  // A heavy layer of earth and stones on timber beams.
  RWO2: () => drawRoofCutaway(drawFillOnJoists()),
  // Nailed sheets on sloping rafters.
  RWO3: () =>
    transformFigure('translate(16 10) skewX(-16)', [
      drawShape(repeatPath(traceRect([0, 0, 3, 46]), 5, 10), 'woodDark'),
      drawShape(
        'M0 26h21.5v14h-21.5zM21.5 26h21.5v14h-21.5zM0 12h11.5v14h-11.5zM11.5 12h20v14h-20z',
        'woodLight',
      ),
      drawBox([-1, -3, 45, 4], 'wood'),
      drawAccent(
        repeatGrid('M2.5 29h.1m16.4 0h.1', [2, 21.5], [3, 4]) +
          repeatPath('M2.5 15h.1M9 15h.1M14 15h.1M29 15h.1', 3, 0, 4),
        1.6,
      ),
    ]),
  // Light prefabricated panels.
  RWO4: () => drawRoofCutaway(drawSandwichPanels()),
  // Thatch on a lashed bamboo frame.
  RWO5: () => [
    drawShape('M32 7l29 31l-3 1v3l-4-1l-22-21l-22 21l-4 1v-3l-3-1z', 'straw'),
    drawHatch(
      repeatPath('M8 37l5-6m0 4l4-4', 3, 7, -7.5) + repeatPath('M56 37l-5-6m0 4l-4-4', 3, -7, -7.5),
      'woodDark',
    ),
    drawMember('M11 42l21-21l21 21M13 40h38M16 39v16M48 39v16M32 23v16', 'bamboo', 3),
    drawLine('M14.5 48h3M46.5 48h3M24 38.5v3M40 38.5v3M30.5 31h3'),
    drawAccent(repeatPath('M14 38l4 4m0-4l-4 4', 3, 16), 1.2),
    drawGround(57),
  ],
  // A quilted dome held up by air pressure.
  RFA1: () => [
    drawShape('M4 50c0-46 56-46 56 0z', 'white'),
    drawHatch('M14 50c0-46 36-46 36 0M25 50c0-46 14-46 14 0', 'muted'),
    drawArrow([32, 44], [32, 22]),
    drawArrow([26, 45], [15, 32]),
    drawArrow([38, 45], [49, 32]),
    drawBox([2, 50, 60, 4], 'concrete'),
  ],
};
