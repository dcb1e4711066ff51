import {createRandom} from '../../sampleData/random';
import type {TileServer} from '../../standIns/tileDownloader';
import {readBlob} from '../blobs';

export const TILE_SIZE = 256;
const CELL_SIZE = 32;

const TILE_STYLES = {
  road: {gridColor: '#E7E5DF', cellColors: ['#F2F0EB']},
  aerial: {gridColor: '#66705A', cellColors: ['#66705A', '#69725B', '#636E58', '#6C735E']},
  street: {gridColor: '#E4DCC8', cellColors: ['#F5EFE0']},
};

/** Draws a neutral grid. Invented streets would contradict the footprints of an imported layer. */
export function drawTile(
  context: CanvasFillStrokeStyles & CanvasRect,
  style: keyof typeof TILE_STYLES,
  seed = 0,
): void {
  const {gridColor, cellColors} = TILE_STYLES[style];
  const random = createRandom(seed);
  context.fillStyle = gridColor;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  for (let y = 0; y < TILE_SIZE; y += CELL_SIZE) {
    for (let x = 0; x < TILE_SIZE; x += CELL_SIZE) {
      context.fillStyle = random.pickItem(cellColors);
      context.fillRect(x + 1, y + 1, CELL_SIZE - 1, CELL_SIZE - 1);
    }
  }
}

/** Labels each tile with its z/x/y, which shows which tiles the app has cached. */
export const serveStreetTile: TileServer = async ({url}) => {
  const canvas = new OffscreenCanvas(TILE_SIZE, TILE_SIZE);
  const context = canvas.getContext('2d');
  if (context) {
    drawTile(context, 'street');
    context.fillStyle = '#A89F88';
    context.fillText(/\d+\/\d+\/\d+/.exec(url)?.[0] ?? '', 6, 14);
  }
  return {status: 200, body: await readBlob(await canvas.convertToBlob())};
};
