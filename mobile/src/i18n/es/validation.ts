import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Rellena este campo.',
  choiceRequired: 'Elige una opción.',
  invalid: 'Revisa este valor.',
  invalidNumber: 'Escribe un número sin separador de miles, como 1200 o 12,5.',
  notInteger: 'Escribe un número entero.',
  tooSmall: 'El mínimo es {{limit}}.',
  tooLarge: 'El máximo es {{limit}}.',
  tooLong: 'Usa {{limit}} caracteres como máximo.',
  invalidCharacter: 'Este texto tiene un carácter que no se puede guardar.',
  invalidEmail: 'Escribe un correo como nombre@ejemplo.com.',
  invalidPhone: 'Escribe un teléfono como +34 600 123 456.',
  operatorNumberFormat:
    'El número de operador tiene 3 letras de país y otros 13 caracteres, como ESP87astrdge12k8.',
  operatorNumberChecksum:
    'El dígito de control no coincide. Revisa el número y sus tres caracteres secretos.',
  openCategoryHeight: 'La categoría abierta permite 120 m (394 ft) como máximo.',
  droneRequired: 'Elige un dron.',
  futureDate: 'Esta fecha no puede ser futura.',
  rejectionReasonRequired: 'Dile al piloto el motivo, para que pueda corregir el plan.',
  endBeforeStart: 'El final no puede ser anterior al inicio.',
  expiryBeforeIssue: 'La caducidad no puede ser anterior a la expedición.',
};
