import L from 'leaflet';

export const TILE_SIZE = 256;

/** A third device pixel would double each tile's memory for little visible gain. */
export const PIXEL_RATIO = Math.min(Math.ceil(window.devicePixelRatio), 2);

/** Tiles load during a pan, but not for the zooms that a pinch passes through. */
export const TILE_LAYER_OPTIONS = {
  keepBuffer: 1,
  updateWhenIdle: false,
  updateWhenZooming: false,
};

type TilePainter = (context: CanvasRenderingContext2D, coords: L.Coords) => void;

/** Tiles that `paintTile` draws, in CSS pixels. */
export class CanvasTileLayer extends L.GridLayer {
  private readonly repaintByTile = new Map<HTMLElement, () => void>();

  constructor(
    private readonly paintTile: TilePainter,
    options: L.GridLayerOptions,
  ) {
    super({ ...TILE_LAYER_OPTIONS, ...options });
    this.on('tileunload', ({ tile }) => this.repaintByTile.delete(tile));
  }

  /** Repaints in place, where `redraw` would blank the tiles first. */
  repaintTiles(): void {
    this.repaintByTile.forEach(repaint => repaint());
  }

  protected override createTile(coords: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const repaint = (): void => {
      canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
      const context = canvas.getContext('2d');
      if (!context) return;
      context.scale(PIXEL_RATIO, PIXEL_RATIO);
      this.paintTile(context, coords);
    };
    this.repaintByTile.set(canvas, repaint);
    repaint();
    return canvas;
  }
}
