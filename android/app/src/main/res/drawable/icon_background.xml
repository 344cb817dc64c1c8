<!-- Source: assets/images/icon.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="90"
                android:endY="18"
                android:startX="18"
                android:startY="90"
                android:type="linear">
                <item android:color="#803F42" android:offset="0" />
                <item android:color="#080808" android:offset="0.35" />
                <item android:color="#080808" android:offset="0.65" />
                <item android:color="#7E3A20" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
