// Browsers have no home-screen widgets.
export function registerWidgets() {}
export async function publishWidgetDays() {}
