import { readdirSync } from 'node:fs';

const refuseUnknownModules = (folder, dependencies, modules) => {
  const unknown = Object.entries(dependencies)
    .flat(2)
    .find(name => !modules.includes(name));
  if (unknown)
    throw new Error(`module-dependencies.js names "${unknown}", which is not in ${folder}.`);
};

const refuseCycles = (folder, dependencies) => {
  const checked = new Set();
  const visit = (name, path) => {
    if (path.includes(name)) {
      const cycle = [...path.slice(path.indexOf(name)), name];
      throw new Error(`The modules in ${folder} form a cycle: ${cycle.join(' → ')}.`);
    }
    if (checked.has(name)) return;
    dependencies[name]?.forEach(next => visit(next, [...path, name]));
    checked.add(name);
  };
  Object.keys(dependencies).forEach(name => visit(name, []));
};

/** Zones for `import-x/no-restricted-paths`: a module sees only the entry files of its dependencies. */
export const moduleZones = (folder, dependencies) => {
  const modules = readdirSync(folder);
  refuseUnknownModules(folder, dependencies, modules);
  refuseCycles(folder, dependencies);
  return modules.map(name => ({
    target: `${folder}/${name}`,
    from: folder,
    except: [`./${name}`, ...(dependencies[name] ?? []).map(other => `./${other}/index.ts`)],
    message: 'Import another module through its index.ts, and list it in module-dependencies.js.',
  }));
};
