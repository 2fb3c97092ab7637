import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

/**
 * A form over one `draft` object that the result of `makeSchema` reads; nothing needs that before a
 * Save. `change` takes the fields to replace, and once a Save has been tried it keeps the errors current.
 */
export function useDraftForm(initial, makeSchema) {
	const { control, setValue, trigger, handleSubmit, reset } = useForm({
		defaultValues: initial,
		resolver: (...submission) => zodResolver(makeSchema())(...submission),
	});
	const draft = useWatch({ control });
	const { errors, submitCount, defaultValues } = useFormState({ control });

	function change(fields) {
		for (const [field, value] of Object.entries(fields)) setValue(field, value);
		if (submitCount > 0) trigger();
	}

	return { draft, initial: defaultValues, errors, submitCount, change, handleSubmit, reset };
}
