import {useEffect, useEffectEvent, useState} from 'react';
import type {Layer, Map as LeafletMap} from 'leaflet';

/** Keeps one layer on the map for each item, and reuses it while the item's key is unchanged. */
export function useKeyedLayers<Item extends {key: string}, ItemLayer extends Layer>(
  map: LeafletMap,
  items: readonly Item[],
  createLayer: (item: Item) => ItemLayer,
  updateLayer?: (layer: ItemLayer, item: Item) => void,
): void {
  const [layersByKey] = useState(() => new Map<string, ItemLayer>());

  const drawItem = useEffectEvent((item: Item) => {
    const layer = layersByKey.get(item.key) ?? createLayer(item).addTo(map);
    layersByKey.set(item.key, layer);
    updateLayer?.(layer, item);
  });

  useEffect(() => {
    const keys = new Set(items.map(item => item.key));
    for (const [key, layer] of layersByKey) {
      if (!keys.has(key)) {
        layer.remove();
        layersByKey.delete(key);
      }
    }
    items.forEach(item => drawItem(item));
  }, [items, layersByKey]);
}
