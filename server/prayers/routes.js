import createdRoutes from './createdRoutes.js';
import writtenRoutes from './writtenRoutes.js';

export default async function prayerRoutes(app) {
  app.register(writtenRoutes);
  app.register(createdRoutes);
}
