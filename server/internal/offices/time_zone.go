package offices

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // A container image may have no time zone database.
)

// locationsByName avoids the file read that time.LoadLocation makes on every call.
var locationsByName sync.Map

// LoadTimeZone returns the location with an IANA name.
func LoadTimeZone(name string) (*time.Location, error) {
	cached, _ := locationsByName.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	// time.LoadLocation accepts these two, but PostgreSQL does not.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("load time zone %q: not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
