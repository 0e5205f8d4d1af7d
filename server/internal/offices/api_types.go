package offices

import "otklik/server/internal/openapi"

// ToAPIOffice returns office as the API shows it.
func ToAPIOffice(office Office, acceptsBookings bool) openapi.Office {
	return openapi.Office{
		ID: office.ID, Code: office.Code, ParentID: office.ParentID, Name: office.Name,
		Kind: office.Kind, Level: office.Level, Region: office.Region, Address: office.Address,
		Lat: office.Lat, Lng: office.Lng, TimeZone: office.TimeZone, Phones: office.Phones,
		Email: office.Email, Hours: office.Hours, AcceptsBookings: acceptsBookings,
	}
}
