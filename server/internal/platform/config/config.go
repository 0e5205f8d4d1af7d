// Package config reads settings from the environment. Each group is a struct,
// so that a subcommand asks only for the settings that it uses.
package config

import (
	"errors"
	"fmt"
	"os"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Load reads the settings group T from the process environment.
func Load[T any]() (T, error) {
	return Parse[T](env.ToMap(os.Environ()))
}

// Parse reads the settings group T from environment.
// The error names each missing or invalid variable.
func Parse[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	described := make([]error, len(aggregate.Errors))
	for index, cause := range aggregate.Errors {
		described[index] = describeError(reflect.TypeFor[T](), cause)
	}
	return settings, errors.Join(described...)
}

// describeError names the variable, where the library names the struct field.
func describeError(group reflect.Type, err error) error {
	if empty, ok := errors.AsType[env.EmptyVarError](err); ok {
		return fmt.Errorf("setting %s is missing", empty.Key)
	}
	if invalid, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := group.FieldByName(invalid.Name)
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return fmt.Errorf("setting %s is invalid: %w", variable, invalid.Err)
	}
	return err
}
