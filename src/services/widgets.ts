export interface WidgetSnapshot {
  generatedAt: string;
}

export interface WidgetUpdater {
  update(snapshot: WidgetSnapshot): Promise<void>;
}
