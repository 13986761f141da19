import type { ReactNode } from 'react';

import { partition } from 'es-toolkit/array';

import type { FieldProps } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { getUsedCurrencies } from '@/domain/records/recordIndex';
import { useRecords } from '@/hooks/useAppState';
import { CURRENCIES } from '@/utils/currencies';

interface CurrencyFieldProps extends Omit<FieldProps, 'label'> {
	value: string;
	isDisabled?: boolean;
	onChange: (currency: string) => void;
}

const OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

/** Lists the currencies in use first, because the native pickers have no search. */
export function CurrencyField(props: CurrencyFieldProps): ReactNode {
	const usedCurrencies = getUsedCurrencies(useRecords().invoices);
	const options = partition(OPTIONS, ({ value }) => usedCurrencies.includes(value)).flat();
	return <SelectField {...props} label='Currency' options={options} valueText={props.value} />;
}
