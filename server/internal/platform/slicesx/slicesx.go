// Package slicesx adds to the standard package slices.
package slicesx

// MapItems converts each of items. It never returns nil, which JSON would encode as null.
func MapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
