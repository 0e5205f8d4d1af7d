// Package optional converts between zero values and the pointers of the API's optional fields.
package optional

// OmitZero returns a pointer to value, or nil if it is the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// GetOrZero returns the value at pointer, or the zero value if it is nil.
func GetOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
