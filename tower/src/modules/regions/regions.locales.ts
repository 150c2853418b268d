import { defineText } from '@haulnote/presentation/text/translate';

export const regionsText = defineText('towerRegions', {
  en: {
    map: 'Map of the regions',
    add: 'Add your streets',
    addHint:
      'Upload an OpenStreetMap extract of where you deliver, and every map gets its streets. Each phone keeps up to {{budget}} of them around its stops, for use with no signal.',
    sourceOfCity: 'For a city, draw a rectangle at',
    sourceOfState: 'For a state, download its file from',
    upload: 'Upload extract',
    fileLimit: 'An .osm.pbf file of up to {{size}}',
    uploading: 'Uploading',
    'step.estimate': 'Reading the file',
    'step.draw': 'Drawing the streets',
    mayLeave: 'You can leave this page. The work goes on.',
    replaces: 'Replaces {{name}}',
    area: 'Area',
    size: 'Size on the server',
    time: 'Time to draw',
    about: 'About {{amount}}',
    coarser:
      'An area this wide is drawn one level less close, so short streets have no name. Choose a part under 100 × 100 km for full detail.',
    name: 'Region name',
    draw: 'Draw streets',
    discard: 'Discard file',
    choosePart: 'Choose a part',
    chooseAnotherPart: 'Choose another part',
    estimatePart: 'Estimate this part',
    fileTooLarge:
      'This file holds too much for one region. Choose the part where you deliver. You can add other parts afterwards.',
    partTooLarge:
      'That part holds too many streets and buildings for one region. Choose a smaller one.',
    partHint: 'Move and zoom the map until the frame holds the part to draw.',
    'part.fits': 'In the frame: {{extent}}',
    'part.too_wide': 'In the frame: {{extent}}. Zoom in to about 200 × 200 km or less.',
    'part.outside': 'The file does not cover what the map shows.',
    partDrawn:
      'That part is on your maps. The file stays here for a day, in case you need another.',
    regions: 'Your regions',
    drawnFrom: 'Drawn on {{date}} from {{file}}',
    rename: 'Rename',
    replace: 'Replace with a new file',
    removeNamed: 'Remove {{name}}?',
    removeHint:
      'Its streets leave the Control Tower’s maps and the phones. Stops and their pins stay as they are.',
    'error.extract_damaged':
      'This file is damaged, cut short or not an OpenStreetMap .osm.pbf file. Download it again, in the PBF format. Your maps have not changed.',
    'error.extract_without_roads':
      'There are no roads in this file, or in the chosen part. Your maps have not changed.',
    'error.extract_too_large':
      'An extract may be at most 500 MB. Get one of a smaller area, such as a rectangle from extract.bbbike.org.',
    'error.too_large': 'This needs more memory than the server may give it. Choose a smaller part.',
    'error.extract_busy': 'A file is still being read or drawn. Wait for it, or cancel it.',
    'error.file_missing': 'The server no longer has this file. Discard it and upload it again.',
    'error.too_many_regions': 'A company can have 20 regions. Remove or replace one.',
  },
  pt: {
    map: 'Mapa das regiões',
    add: 'Adicione suas ruas',
    addHint:
      'Envie um recorte do OpenStreetMap de onde você entrega, e todos os mapas ganham as ruas dele. Os celulares guardam as ruas perto das paradas para usar sem sinal, em até {{budget}}.',
    sourceOfCity: 'Para uma cidade, desenhe um retângulo em',
    sourceOfState: 'Para um estado, baixe o arquivo em',
    upload: 'Enviar recorte',
    fileLimit: 'Um arquivo .osm.pbf de até {{size}}',
    uploading: 'Enviando',
    'step.estimate': 'Lendo o arquivo',
    'step.draw': 'Desenhando as ruas',
    mayLeave: 'Você pode sair desta página. O trabalho continua.',
    replaces: 'Substitui {{name}}',
    area: 'Área',
    size: 'Tamanho no servidor',
    time: 'Tempo para desenhar',
    about: 'Cerca de {{amount}}',
    coarser:
      'Uma área tão grande é desenhada com um nível de zoom a menos, e ruas curtas ficam sem nome. Escolha uma parte menor que 100 × 100 km para ter todos os detalhes.',
    name: 'Nome da região',
    draw: 'Desenhar ruas',
    discard: 'Descartar arquivo',
    choosePart: 'Escolher uma parte',
    chooseAnotherPart: 'Escolher outra parte',
    estimatePart: 'Estimar esta parte',
    fileTooLarge:
      'Este arquivo é grande demais para uma só região. Escolha a parte onde você entrega. Depois, você pode adicionar outras.',
    partTooLarge: 'Essa parte tem ruas e edifícios demais para uma só região. Escolha uma menor.',
    partHint: 'Mova e aproxime o mapa até a moldura conter a parte a desenhar.',
    'part.fits': 'Na moldura: {{extent}}',
    'part.too_wide': 'Na moldura: {{extent}}. Aproxime até cerca de 200 × 200 km ou menos.',
    'part.outside': 'O arquivo não cobre o que o mapa mostra.',
    partDrawn:
      'Essa parte já está nos seus mapas. O arquivo fica aqui por um dia, caso você precise de outra.',
    regions: 'Suas regiões',
    drawnFrom: 'Desenhada em {{date}} a partir de {{file}}',
    rename: 'Renomear',
    replace: 'Substituir por novo arquivo',
    removeNamed: 'Remover {{name}}?',
    removeHint:
      'As ruas dela saem dos mapas da Torre de Controle e dos celulares. As paradas e seus marcadores não mudam.',
    'error.extract_damaged':
      'Este arquivo está danificado, incompleto ou não é um .osm.pbf do OpenStreetMap. Baixe-o de novo, no formato PBF. Seus mapas não mudaram.',
    'error.extract_without_roads':
      'Não há ruas neste arquivo, ou na parte escolhida. Seus mapas não mudaram.',
    'error.extract_too_large':
      'Um recorte pode ter no máximo 500 MB. Baixe um de uma área menor, como um retângulo de extract.bbbike.org.',
    'error.too_large':
      'Isto exige mais memória do que o servidor pode dar. Escolha uma parte menor.',
    'error.extract_busy': 'Um arquivo ainda está sendo lido ou desenhado. Espere ou cancele.',
    'error.file_missing': 'O servidor não tem mais este arquivo. Descarte-o e envie de novo.',
    'error.too_many_regions': 'Uma empresa pode ter 20 regiões. Remova ou substitua uma.',
  },
  es: {
    map: 'Mapa de las regiones',
    add: 'Añade tus calles',
    addHint:
      'Sube un extracto de OpenStreetMap de donde entregas, y todos los mapas tendrán sus calles. Los teléfonos guardan las cercanas a sus paradas para usarlas sin señal, en {{budget}} como máximo.',
    sourceOfCity: 'Para una ciudad, dibuja un rectángulo en',
    sourceOfState: 'Para un estado, descarga su archivo de',
    upload: 'Subir extracto',
    fileLimit: 'Un archivo .osm.pbf de hasta {{size}}',
    uploading: 'Subiendo',
    'step.estimate': 'Leyendo el archivo',
    'step.draw': 'Dibujando las calles',
    mayLeave: 'Puedes salir de esta página. El trabajo continúa.',
    replaces: 'Reemplaza {{name}}',
    area: 'Área',
    size: 'Tamaño en el servidor',
    time: 'Tiempo de dibujo',
    about: 'Cerca de {{amount}}',
    coarser:
      'Un área tan grande se dibuja con un nivel menos de zoom, y las calles cortas quedan sin nombre. Elige una parte menor de 100 × 100 km para tener todo el detalle.',
    name: 'Nombre de la región',
    draw: 'Dibujar calles',
    discard: 'Descartar archivo',
    choosePart: 'Elegir una parte',
    chooseAnotherPart: 'Elegir otra parte',
    estimatePart: 'Estimar esta parte',
    fileTooLarge:
      'Este archivo es demasiado grande para una sola región. Elige la parte donde entregas. Después podrás añadir otras.',
    partTooLarge:
      'Esa parte tiene demasiadas calles y edificios para una sola región. Elige una más pequeña.',
    partHint: 'Mueve y acerca el mapa hasta que el marco contenga la parte que quieres dibujar.',
    'part.fits': 'En el marco: {{extent}}',
    'part.too_wide': 'En el marco: {{extent}}. Acerca hasta unos 200 × 200 km o menos.',
    'part.outside': 'El archivo no cubre lo que muestra el mapa.',
    partDrawn:
      'Esa parte ya está en tus mapas. El archivo queda aquí un día, por si necesitas otra.',
    regions: 'Tus regiones',
    drawnFrom: 'Dibujada el {{date}} a partir de {{file}}',
    rename: 'Cambiar nombre',
    replace: 'Reemplazar con otro archivo',
    removeNamed: '¿Quitar {{name}}?',
    removeHint:
      'Sus calles salen de los mapas de la Torre de Control y de los teléfonos. Las paradas y sus marcadores no cambian.',
    'error.extract_damaged':
      'Este archivo está dañado, incompleto o no es un .osm.pbf de OpenStreetMap. Descárgalo de nuevo, en formato PBF. Tus mapas no cambiaron.',
    'error.extract_without_roads':
      'No hay calles en este archivo, o en la parte elegida. Tus mapas no cambiaron.',
    'error.extract_too_large':
      'Un extracto puede tener 500 MB como máximo. Descarga uno de un área menor, como un rectángulo de extract.bbbike.org.',
    'error.too_large':
      'Esto necesita más memoria de la que el servidor puede darle. Elige una parte más pequeña.',
    'error.extract_busy': 'Todavía se está leyendo o dibujando un archivo. Espera o cancélalo.',
    'error.file_missing': 'El servidor ya no tiene este archivo. Descártalo y súbelo de nuevo.',
    'error.too_many_regions': 'Una empresa puede tener 20 regiones. Quita o reemplaza una.',
  },
});
