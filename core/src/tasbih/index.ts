export * from './tasbihCounter';
export * from './tasbihHistory';
export * from './tasbihSchemas';
