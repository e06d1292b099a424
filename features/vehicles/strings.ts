import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('vehicles', {
  en: {
    title: 'Vehicles',
    one: 'Vehicle',
    add: 'Add vehicle',
    edit: 'Edit vehicle',
    saved: 'Vehicle saved',
    empty: { title: 'No vehicles yet', body: 'Add your car or motorcycle so that the concierge knows it.' },
    field: { plate: 'Plate', make: 'Make', model: 'Model', color: 'Color', type: 'Type', status: 'Status' },
    plateHint: 'Either format: ABC1234 or ABC1D23.',
    type: { car: 'Car', motorcycle: 'Motorcycle' },
    status: { active: 'Active', removal_requested: 'Pending removal', removed: 'Removed' },
    rotation: { label: 'Plate rotation', note: 'You get an alert at {{time}} on the evening before.' },
    removal: {
      label: 'Delete vehicle',
      title: 'Delete {{plate}}?',
      body: 'The operator gets a removal request. The vehicle stays on your list until it is completed.',
      action: 'Request removal',
      done: 'Removal requested',
      pending: 'The operator has your request. If it was a mistake, talk to the concierge.',
    },
  },
  pt: {
    title: 'Veículos',
    one: 'Veículo',
    add: 'Adicionar veículo',
    edit: 'Editar veículo',
    saved: 'Veículo salvo',
    empty: {
      title: 'Nenhum veículo ainda',
      body: 'Adicione seu carro ou sua moto para a portaria reconhecer.',
    },
    field: { plate: 'Placa', make: 'Marca', model: 'Modelo', color: 'Cor', type: 'Tipo', status: 'Situação' },
    plateHint: 'Antiga ou Mercosul: ABC1234 ou ABC1D23.',
    type: { car: 'Carro', motorcycle: 'Moto' },
    status: { active: 'Ativo', removal_requested: 'Remoção pendente', removed: 'Removido' },
    rotation: { label: 'Rodízio', note: 'Você recebe um alerta às {{time}} da véspera.' },
    removal: {
      label: 'Excluir veículo',
      title: 'Excluir {{plate}}?',
      body: 'O operador recebe um pedido de remoção. O veículo fica na sua lista até o pedido ser concluído.',
      action: 'Pedir remoção',
      done: 'Remoção solicitada',
      pending: 'O operador recebeu seu pedido. Se foi engano, fale com a portaria.',
    },
  },
});
