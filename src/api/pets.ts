import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createPetMutation,
  createVaccinationMutation,
  deletePetMutation,
  deleteVaccinationMutation,
  getPetOptions,
  listPetsOptions,
  updatePetMutation,
  updateVaccinationMutation,
} from './generated/@tanstack/react-query.gen';

export function usePets() {
  return useQuery(listPetsOptions());
}

export function usePet(id: string, { enabled = true } = {}) {
  return useQuery({ ...getPetOptions({ path: { id } }), enabled });
}

export function useCreatePet() {
  return useMutation({
    ...createPetMutation(),
    meta: { invalidates: ['pets'], handlesError: true },
  });
}

export function useUpdatePet() {
  return useMutation({
    ...updatePetMutation(),
    meta: { invalidates: ['pets', 'bookings', 'activity'], handlesError: true },
  });
}

export function useDeletePet() {
  return useMutation({ ...deletePetMutation(), meta: { invalidates: ['pets'] } });
}

export function useCreateVaccination() {
  return useMutation({
    ...createVaccinationMutation(),
    meta: { invalidates: ['pets'], handlesError: true },
  });
}

export function useUpdateVaccination() {
  return useMutation({
    ...updateVaccinationMutation(),
    meta: { invalidates: ['pets'], handlesError: true },
  });
}

export function useDeleteVaccination() {
  return useMutation({ ...deleteVaccinationMutation(), meta: { invalidates: ['pets'] } });
}
