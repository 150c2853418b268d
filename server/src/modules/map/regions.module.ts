import { DONE } from '@haulnote/contract/core/value.schema';
import {
  discardExtract,
  drawExtract,
  estimateExtract,
  listRegions,
  removeRegion,
  renameRegion,
  uploadExtract,
} from '@haulnote/contract/map/region.route';
import { getStreetTiles } from '@haulnote/contract/map/street-batch.route';
import { getStreetsManifest, getStreetTile } from '@haulnote/contract/map/streets.route';
import { keyOfTile, tileOfKey } from '@haulnote/contract/map/tile.rule';
import { changeHandler } from '../../core/change-handler';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { withScratchFile } from '../../core/scratch-files';
import { transact } from '../../core/transaction';
import { receiveExtract } from './extract-upload.service';
import {
  addExtract,
  dropExtractById,
  loadOfferedExtract,
  startDrawing,
  startEstimate,
} from './extracts.service';
import { drawTask, estimateTask } from './region.task';
import { deleteRegion, editRegion, sweepRetiredRegions } from './regions.service';
import { openStreetTiles } from './street-tiles.service';
import { loadRegions, manifestOf } from './streets.query';

export const regionsModule: ServerModule = {
  backgroundTasks: [estimateTask, drawTask],
  jobs: [{ name: 'sweep_retired_regions', cron: '41 6 * * *', run: sweepRetiredRegions }],
  endpoints: [
    handle(listRegions, async ({ actor: { companyId } }, { db }) => ({
      // In this order, so that a region which is finished meanwhile shows in at least one of them.
      extract: (await loadOfferedExtract(db, companyId)) ?? null,
      regions: (await loadRegions(db, companyId)).map(({ version: _, ...region }) => region),
    })),
    handle(renameRegion, changeHandler(editRegion)),
    handle(removeRegion, async ({ actor, params }, services) => {
      await transact(services, actor, tx => deleteRegion(tx, services, params.id));
      return DONE;
    }),

    handle(uploadExtract, ({ actor, query, request }, services) =>
      withScratchFile(services.settings.MEDIA_DIR, async path => {
        const upload = { ...(await receiveExtract(request, path)), ...query };
        return { id: await transact(services, actor, tx => addExtract(tx, services, upload)) };
      }),
    ),
    handle(estimateExtract, async ({ actor, params, body }, services) => {
      await transact(services, actor, tx => startEstimate(tx, services, params.id, body.part));
      return DONE;
    }),
    handle(drawExtract, async ({ actor, params, body }, services) => {
      await transact(services, actor, tx => startDrawing(tx, services, params.id, body));
      return DONE;
    }),
    handle(discardExtract, async ({ actor, params }, services) => {
      await transact(services, actor, tx => dropExtractById(tx, services, params.id));
      return DONE;
    }),

    handle(getStreetsManifest, async ({ actor }, { db }) =>
      manifestOf(await loadRegions(db, actor.companyId)),
    ),
    handle(getStreetTile, async ({ actor, params, query, reply }, services) => {
      const { version, read } = await openStreetTiles(services, actor.companyId);
      const png = await read(tileOfKey(keyOfTile(params)));
      if (!png) throw notFound();
      if (query.version === version)
        reply.header('cache-control', 'private, max-age=31536000, immutable');
      return reply.type('image/png').send(png);
    }),
    handle(getStreetTiles, async ({ actor, query }, services) => {
      const { version, read } = await openStreetTiles(services, actor.companyId);
      const tiles = [];
      for (const key of query.keys.split(',')) {
        const png = await read(tileOfKey(key));
        if (png) tiles.push({ key, base64: png.toString('base64') });
      }
      return { version, tiles };
    }),
  ],
};
