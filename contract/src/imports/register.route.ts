import { createDriver } from '../accounts/driver.route';
import { defineRoute } from '../core/route';
import { createSite } from '../customers/site.route';
import { createVehicle } from '../vehicles/vehicle.route';
import { commitImport, getImportTemplate } from './import.route';
import { RegisterReport, type Register } from './register.schema';

/** Whoever may use a register's form may import it. */
const defineRoutes = (register: Register, { access }: { access: 'admin' | 'operator' }) => {
  const path = `/tower/api/imports/${register}` as const;
  const upload = { ...commitImport, access, reply: RegisterReport };
  return {
    preview: defineRoute({
      ...upload,
      path: `${path}/preview`,
      summary: `What importing ${register} from these CSV or XLSX files would do`,
    }),
    commit: defineRoute({ ...upload, path, summary: `Import these ${register}, all or nothing` }),
    template: defineRoute({
      ...getImportTemplate,
      access,
      path: `${path}/template`,
      summary: `A spreadsheet of ${register} to fill in and import`,
    }),
  };
};

export const REGISTER_ROUTES = {
  drivers: defineRoutes('drivers', createDriver),
  vehicles: defineRoutes('vehicles', createVehicle),
  sites: defineRoutes('sites', createSite),
};
